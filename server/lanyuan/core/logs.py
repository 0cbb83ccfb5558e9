import logging
import sys
import traceback

import structlog
from pydantic_core import to_json
from structlog.typing import ExcInfo, Processor


def format_exception(exc_info: ExcInfo) -> str:
    """Return the stack and the type of an exception. Its message can quote personal data."""
    error_type, _error, stack = exc_info
    return "".join(traceback.format_tb(stack)) + f"{error_type.__module__}.{error_type.__name__}"


def configure_logging() -> None:
    """Write structlog and standard-library records to standard output, one JSON object a line."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    renderer = structlog.processors.JSONRenderer(
        lambda event, **_options: to_json(event, fallback=repr).decode()
    )
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
