from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from sqlmodel import Session, col, select

from quebao.admin.listing import Page, build_search_condition, load_page
from quebao.admin.models import AuditAction, AuditEntry, FieldChange, Moderator, TargetType
from quebao.clock import get_epoch_ms
from quebao.idioms.models import Idiom
from quebao.languages import Language
from quebao.stories.models import NewsStory


@dataclass(frozen=True)
class AuditTarget:
    type: TargetType
    label: str
    id: str | None = None


def build_audit_target(record: NewsStory | Idiom) -> AuditTarget:
    if isinstance(record, Idiom):
        return AuditTarget(TargetType.IDIOM, record.text, record.id)
    return AuditTarget(TargetType.STORY, record.headline_by_lang[Language.ZH_HANT], record.id)


def list_changes(old_values: Mapping[str, str], new_values: Mapping[str, str]) -> list[FieldChange]:
    return [
        FieldChange(field_name=name, old_value=old_value, new_value=new_values[name])
        for name, old_value in old_values.items()
        if old_value != new_values[name]
    ]


def record_action(
    session: Session,
    *,
    moderator: Moderator,
    action: AuditAction,
    target: AuditTarget,
    changes: Sequence[FieldChange] = (),
) -> None:
    session.add(
        AuditEntry(
            moderator_email=moderator.email,
            action=action,
            target_type=target.type,
            target_id=target.id,
            target_label=target.label,
            changes=list(changes),
            created_at=get_epoch_ms(),
        )
    )


def list_audit_entries(
    session: Session,
    *,
    target_type: TargetType | None,
    target_id: str | None,
    query: str,
    page_number: int,
) -> Page[AuditEntry]:
    statement = select(AuditEntry).order_by(col(AuditEntry.id).desc())
    if target_type:
        statement = statement.where(AuditEntry.target_type == target_type)
    if target_id:
        statement = statement.where(AuditEntry.target_id == target_id)
    if query:
        columns = col(AuditEntry.moderator_email), col(AuditEntry.target_label)
        statement = statement.where(build_search_condition(query, *columns))
    return load_page(session, statement, page_number=page_number)
