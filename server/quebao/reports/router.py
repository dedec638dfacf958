from fastapi import APIRouter, Request
from limits import RateLimitItemPerMinute

from quebao.dependencies import SessionDep
from quebao.rate_limit import limit_by_address
from quebao.reports import service
from quebao.reports.schemas import ReportReceipt, ReportRequest

# A class of 40 behind one address can send five reports each.
REPORT_LIMIT = RateLimitItemPerMinute(200, multiples=10)

router = APIRouter(tags=["reports"])


@router.post("/reports")
def create_report(request: Request, session: SessionDep, report: ReportRequest) -> ReportReceipt:
    limit_by_address(request, REPORT_LIMIT, scope="reports")
    service.create_report(session, report=report)
    return ReportReceipt(id=report.id)
