from lanyuan.media.models import Image

IMAGE_ID = "a" * 32
PUBLIC_DETAILS = {"phoneText": "020-0000 0000", "addressText": "广州", "lat": 23.1, "lng": 113.2}
DETAILS = PUBLIC_DETAILS | {"wechatQrImageId": None}


async def test_contact_is_not_found_until_it_is_set(client):
    assert (await client.get("/contact")).status_code == 404


async def test_visitor_reads_the_details(client, staff_client, factory, clock):
    await factory.create(Image, id=IMAGE_ID, created_at=clock.now())
    await staff_client.put("/admin/contact", json=DETAILS | {"wechatQrImageId": IMAGE_ID})
    expected = PUBLIC_DETAILS | {"wechatQrUrl": f"/media/{IMAGE_ID}.jpg"}
    assert (await client.get("/contact")).json() == expected


async def test_second_write_replaces_the_first(staff_client):
    await staff_client.put("/admin/contact", json=DETAILS | {"addressText": "佛山"})
    await staff_client.put("/admin/contact", json=DETAILS)
    assert (await staff_client.get("/admin/contact")).json() == DETAILS


async def test_swapped_coordinates_are_refused(staff_client):
    response = await staff_client.put("/admin/contact", json=DETAILS | {"lat": 113.2, "lng": 23.1})
    assert response.json()["fields"] == {"lat": "tooLarge"}
