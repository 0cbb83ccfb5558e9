"""The operator CLI on the development database: `python -m dev.cli`."""

from dev.environment import create_dev_context
from lanyuan.cli.app import create_cli

if __name__ == "__main__":
    create_cli(create_dev_context)()
