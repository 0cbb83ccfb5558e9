from tests.back_office.support import DEPOSIT_FEN


async def test_audit_log_holds_each_step_of_the_chain(back_office):
    await back_office.create_order("inProduction")

    page = await back_office.get("/audit-records")

    assert [record["action"] for record in reversed(page["items"])] == [
        "request.transition",
        "order.create",
        "ledger.deposit",
        "order.transition",
    ]


async def test_audit_record_says_who_changed_what(back_office):
    order = await back_office.create_order("inProduction")

    page = await back_office.get("/audit-records", action="order.transition", subjectId=order["id"])

    [record] = page["items"]
    assert record["actorName"].startswith("staff")
    assert record["changes"] == {"from": "awaitingDeposit", "to": "inProduction", "note": ""}


async def test_refused_write_leaves_no_audit_record(back_office):
    await back_office.refund(1)

    assert (await back_office.get("/audit-records"))["items"] == []


async def test_grower_is_notified_of_each_change(back_office, grower_client):
    await back_office.create_growing_production()

    items = (await grower_client.get("/notifications")).json()["items"]

    assert [(item["kind"], item["status"], item["amountFen"]) for item in reversed(items)] == [
        ("request", "converted", None),
        ("order", "awaitingDeposit", None),
        ("ledger", "deposit", DEPOSIT_FEN),
        ("order", "inProduction", None),
        ("productionOrder", "planned", None),
        ("productionOrder", "growing", None),
    ]
