import csv
import hashlib
import io
from pathlib import Path

import pytest
from sqlalchemy import select

from lanyuan.core.audit import AuditRecord
from lanyuan.imports.schemas import HeaderLanguage, TableKind
from tests.imports.support import build_workbook, save_workbook

TEMPLATES_DIRECTORY = Path(__file__).parents[3] / "docs" / "import-templates"


def read_template(kind, suffix=".csv"):
    return (TEMPLATES_DIRECTORY / f"{kind}{suffix}").read_bytes()


def parse_csv(content):
    return list(csv.reader(io.StringIO(content.decode("utf-8-sig"), newline="")))


@pytest.fixture
async def edge_case_records(tables, factory):
    for kind in TableKind:
        await tables.import_content(kind, read_template(kind))
    series = await factory.create_series(name="@series")
    await factory.create_variety(series, name="-no specs", description='a, "b";\r\n=c')
    variety = await factory.create_variety(name='=HYPERLINK("x")', colour="'=1")
    grower = await factory.create_grower(manager_phone="+86 20 1234", permissions=[])
    await factory.create_binding(grower, await factory.create_spec(variety), price_fen=5)


@pytest.mark.parametrize("suffix", [".csv", ".zh.csv"])
async def test_every_row_of_the_templates_imports(tables, suffix):
    for kind in TableKind:
        summary = await tables.import_content(kind, read_template(kind, suffix))

        assert summary.created_count == summary.row_count > 0


async def test_workbook_gives_the_same_records_as_csv(tables):
    for kind in TableKind:
        workbook = build_workbook(parse_csv(read_template(kind)))
        await tables.import_content(kind, save_workbook(workbook))

        summary = await tables.import_content(kind, read_template(kind))

        assert summary.unchanged_count == summary.row_count


async def test_dry_run_counts_and_stores_nothing(tables):
    for kind in TableKind:
        before = await tables.export_content(kind)

        summary = await tables.import_content(kind, read_template(kind), dry_run=True)

        assert summary.created_count == summary.row_count
        assert await tables.export_content(kind) == before
        await tables.import_content(kind, read_template(kind))


@pytest.mark.usefixtures("edge_case_records")
@pytest.mark.parametrize("language", HeaderLanguage)
@pytest.mark.parametrize("kind", TableKind)
async def test_export_imports_back_unchanged(tables, kind, language):
    exported = await tables.export_content(kind, language)

    summary = await tables.import_content(kind, exported)

    assert summary.unchanged_count == len(parse_csv(exported)) - 1
    assert await tables.export_content(kind, language) == exported


@pytest.mark.usefixtures("edge_case_records")
@pytest.mark.parametrize("kind", TableKind)
async def test_exported_text_is_never_a_formula(tables, kind):
    cells = [cell for row in parse_csv(await tables.export_content(kind)) for cell in row]

    assert [cell for cell in cells if cell.startswith(("=", "+", "-", "@"))] == []


async def test_import_is_audited_with_the_hash_of_its_file(tables):
    content = read_template("catalogue")

    await tables.import_content("catalogue", content)

    [record] = await tables.load_records(select(AuditRecord).filter_by(action="catalogue.import"))
    assert record.changes["sha256"] == hashlib.sha256(content).hexdigest()
