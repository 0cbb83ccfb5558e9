"""The development entry point of the worker: `python -m dev.worker`."""

import logging
from datetime import UTC, datetime, timedelta
from typing import Annotated

import structlog
import typer

from dev.environment import create_dev_context
from dev.gateways import RecordingGateway
from lanyuan.jobs.gateways import Gateways
from lanyuan.jobs.worker import run_worker


def run_dev_worker(
    clock_offset_ms: Annotated[int, typer.Option(help="The offset of the API's clock.")] = 0,
) -> None:
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    context = create_dev_context(start=datetime.now(UTC) + timedelta(milliseconds=clock_offset_ms))
    gateway = RecordingGateway(context)
    run_worker(context, Gateways(sms=gateway, mail=gateway))


typer.run(run_dev_worker)
