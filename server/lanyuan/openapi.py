"""`python -m lanyuan.openapi [PATH]` writes the OpenAPI document, by default to openapi.json."""

import json
from pathlib import Path
from typing import Annotated

import typer

from lanyuan.app import Api

DOCUMENT_PATH = Path(__file__).parent.parent / "openapi.json"


def write_document(path: Annotated[Path, typer.Argument()] = DOCUMENT_PATH) -> None:
    path.write_text(json.dumps(Api().openapi(), indent=2, ensure_ascii=False) + "\n", "utf-8")


if __name__ == "__main__":
    typer.run(write_document)
