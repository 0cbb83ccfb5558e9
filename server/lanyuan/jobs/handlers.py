from typing import assert_never

from lanyuan.applications.models import FranchiseApplication
from lanyuan.core.context import AppContext
from lanyuan.jobs import messages
from lanyuan.jobs.gateways import Gateways
from lanyuan.jobs.models import Job, JobKind
from lanyuan.purchase_requests.models import PurchaseRequest
from lanyuan.recovery.codes import issue_code
from lanyuan.users.models import User


async def handle_job(context: AppContext, gateways: Gateways, job: Job) -> None:
    """Records and recipients are read now, so a corrected address applies to the next attempt."""
    match job.kind:
        case JobKind.RESET_CODE_REQUESTED:
            await _send_reset_code(context, gateways, job)
        case JobKind.REQUEST_SUBMITTED | JobKind.REQUEST_CANCELLED:
            await _send_request_mail(context, gateways, job)
        case JobKind.APPLICATION_SUBMITTED:
            await _send_application_mail(context, gateways, job)
        case _:
            assert_never(job.kind)


async def _send_reset_code(context: AppContext, gateways: Gateways, job: Job) -> None:
    if issued := await issue_code(context, reset_code_id=job.record_id):
        await gateways.sms.send_sms(messages.build_code_sms(*issued))


async def _send_request_mail(context: AppContext, gateways: Gateways, job: Job) -> None:
    async with context.database.autocommit() as session:
        request = await session.get_one(PurchaseRequest, job.record_id)
        grower = await session.get_one(User, request.user_id)
    # Somebody must hear of the request even if the manager has no address on file.
    if recipient := grower.manager_email or context.settings.applications_email:
        is_cancellation = job.kind is JobKind.REQUEST_CANCELLED
        await gateways.mail.send_mail(
            messages.build_request_mail(recipient, request, grower, is_cancellation=is_cancellation)
        )


async def _send_application_mail(context: AppContext, gateways: Gateways, job: Job) -> None:
    async with context.database.autocommit() as session:
        application = await session.get(FranchiseApplication, job.record_id)
    # Staff or an account deletion may have removed the application.
    if application and (recipient := context.settings.applications_email):
        await gateways.mail.send_mail(messages.build_application_mail(recipient, application))
