"""The development entry point of the worker: `python -m dev.worker`."""

import logging
from datetime import datetime
from typing import Annotated

import structlog
import typer

from dev.environment import create_dev_context
from dev.gateways import RecordingGateway
from lanyuan.jobs.gateways import Gateways
from lanyuan.jobs.worker import run_worker


def run_dev_worker(
    now: Annotated[
        datetime | None,
        typer.Option(parser=datetime.fromisoformat, metavar="ISO", help="Start the clock here."),
    ] = None,
) -> None:
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    context = create_dev_context(start=now)
    gateway = RecordingGateway(context)
    run_worker(context, Gateways(sms=gateway, mail=gateway))


typer.run(run_dev_worker)
