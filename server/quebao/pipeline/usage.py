from collections.abc import Collection

from sqlalchemy import update
from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, col, select

from quebao.clock import get_taipei_date
from quebao.pipeline.models import ModelUsage, PipelineRun, Step


def record_call(
    session: Session,
    *,
    step: Step,
    run_id: int | None,
    prompt_token_count: int,
    completion_token_count: int,
) -> None:
    token_counts = {
        "prompt_token_count": prompt_token_count,
        "completion_token_count": completion_token_count,
    }
    counts = token_counts | {"call_count": 1}
    session.exec(
        insert(ModelUsage)
        .values(date=get_taipei_date(), step=step.value, **counts)
        .on_duplicate_key_update(
            {name: getattr(ModelUsage, name) + count for name, count in counts.items()}
        )
    )
    if run_id is not None:
        totals = {name: getattr(PipelineRun, name) + count for name, count in token_counts.items()}
        session.exec(update(PipelineRun).where(col(PipelineRun.id) == run_id).values(totals))


def count_calls_today(session: Session, *, steps: Collection[Step]) -> int:
    statement = select(ModelUsage.call_count).where(
        ModelUsage.date == get_taipei_date(),
        col(ModelUsage.step).in_([step.value for step in steps]),
    )
    return sum(session.exec(statement))
