"""The production entry point of the operator CLI: `python -m lanyuan.cli`."""

from lanyuan.cli.app import create_cli
from lanyuan.core.clock import SystemClock
from lanyuan.core.context import create_context
from lanyuan.core.settings import load_production_settings
from lanyuan.imports.memory_limit import limit_process_memory

if __name__ == "__main__":
    limit_process_memory()
    create_cli(lambda: create_context(load_production_settings(), SystemClock()))()
