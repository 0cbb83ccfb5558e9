from sqlalchemy import select

from lanyuan.catalogue.models import Variety
from lanyuan.core.audit import AuditRecord
from tests.imports.support import build_workbook, save_workbook

CATALOGUE = "系列,品种,规格,阶段,单位\n大花,白天鹅,2.5,种苗,株\n"


async def test_workbook_is_imported_in_the_name_of_the_staff_account(tables, connect, factory):
    staff = await factory.create_staff()
    content = save_workbook(build_workbook(line.split(",") for line in CATALOGUE.splitlines()))

    await connect(await factory.sign_in(staff)).post("/admin/imports/catalogue", content=content)

    assert await tables.load_records(select(Variety.name)) == ["白天鹅"]
    assert set(await tables.load_records(select(AuditRecord.staff_id))) == {staff.id}


async def test_options_reach_the_import(tables, staff_client):
    response = await staff_client.post(
        "/admin/imports/catalogue?dryRun=true&encoding=gb18030", content=CATALOGUE.encode("gb18030")
    )

    assert response.json()["createdCount"] == 1
    assert await tables.load_records(select(Variety)) == []


async def test_rejection_lists_each_error_by_row_and_column(staff_client):
    response = await staff_client.post("/admin/imports/catalogue", content=CATALOGUE + ",a,9,种苗")

    assert (response.status_code, response.json()["code"]) == (422, "importRejected")
    assert response.json()["errors"] == [
        {"row": 3, "column": "系列", "message": "a value is required"},
        {"row": 3, "column": "规格", "message": '"9": expected one of 1.7, 2.5, 3.5'},
    ]


async def test_misspelt_dry_run_option_is_refused(staff_client):
    response = await staff_client.post("/admin/imports/catalogue?dryrun=true", content=CATALOGUE)

    assert response.status_code == 422


async def test_file_over_the_limit_is_refused(staff_client):
    headers = {"Content-Length": str(100 * 2**20 + 1)}

    response = await staff_client.post("/admin/imports/catalogue", content=b"x", headers=headers)

    assert response.status_code == 413


async def test_export_is_a_csv_attachment(staff_client, factory):
    await factory.create_variety(name="大花")

    response = await staff_client.get("/admin/exports/catalogue?language=zh")

    assert response.headers["content-disposition"] == 'attachment; filename="catalogue.csv"'
    assert response.text.startswith('\ufeff"系列"')
    assert "大花" in response.text


async def test_export_is_audited(tables, staff_client):
    await staff_client.get("/admin/exports/growers")

    assert await tables.load_records(select(AuditRecord.action)) == ["growers.export"]
