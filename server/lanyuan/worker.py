"""The production entry point of the worker: `python -m lanyuan.worker`."""

from lanyuan.core.clock import SystemClock
from lanyuan.core.context import create_context
from lanyuan.core.logs import configure_logging
from lanyuan.core.settings import load_production_settings
from lanyuan.jobs.gateways import create_gateways
from lanyuan.jobs.worker import run_worker

if __name__ == "__main__":
    configure_logging()
    settings = load_production_settings()
    run_worker(create_context(settings, SystemClock()), create_gateways(settings))
