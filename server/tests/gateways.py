from lanyuan.jobs.gateways import Gateways
from lanyuan.jobs.runner import claim_due_jobs, run_job


class InlineWorker:
    """Runs jobs in the test's process, with its clock, and records what they send."""

    def __init__(self, context):
        self.context = context
        self.gateways = Gateways(sms=self, mail=self)
        self.sent = []
        self.is_failing = False

    async def send_sms(self, message):
        if self.is_failing:
            raise ConnectionError(f"Cannot send {message}")
        self.sent.append(message)

    send_mail = send_sms

    async def claim_jobs(self):
        async with self.context.database.transaction() as session:
            return await claim_due_jobs(session, now=self.context.clock.now())

    async def run_due_jobs(self):
        for job in await self.claim_jobs():
            await run_job(self.context, self.gateways, job_id=job.id)
