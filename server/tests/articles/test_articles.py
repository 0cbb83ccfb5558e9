import pytest


@pytest.fixture
def create_article(staff_client):
    async def create(**members):
        body = {"title": "Watering", "body": "<p>Less often.</p>"} | members
        return (await staff_client.post("/admin/articles", json=body)).json()

    return create


async def test_newest_article_comes_first(client, create_article):
    await create_article(title="New")
    await create_article(title="Old", publishedAt="2024-05-01T00:00:00+08:00")
    items = (await client.get("/articles")).json()["items"]
    assert [item["title"] for item in items] == ["New", "Old"]


async def test_scheduled_article_is_visible_to_staff_alone(client, staff_client, create_article):
    article = await create_article(publishedAt="2025-02-01T00:00:00+08:00")
    assert (await client.get("/articles")).json()["items"] == []
    assert (await client.get(f"/articles/{article['id']}")).status_code == 404
    assert len((await staff_client.get("/admin/articles")).json()["items"]) == 1


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("<p>a</p><script>alert(1)</script>", "<p>a</p>"),
        ('<p style="color:red" onclick="alert(1)">a</p>', "<p>a</p>"),
        ('<a href="javascript:alert(1)">a</a>', '<a rel="noopener noreferrer">a</a>'),
        ('<a href="data:text/html,a">a</a>', '<a rel="noopener noreferrer">a</a>'),
        ('<p>a</p><iframe src="/x"></iframe><meta http-equiv="refresh">', "<p>a</p>"),
        ('<img src="/media/abc.jpg" onerror="alert(1)">', '<img src="/media/abc.jpg">'),
    ],
)
async def test_body_is_sanitised(client, create_article, body, expected):
    article = await create_article(body=body)
    assert (await client.get(f"/articles/{article['id']}")).json()["body"] == expected


async def test_updated_body_is_sanitised(staff_client, create_article):
    path = f"/admin/articles/{(await create_article())['id']}"
    await staff_client.patch(path, json={"body": "<p>b</p><script>alert(1)</script>"})
    assert (await staff_client.get(path)).json()["body"] == "<p>b</p>"


@pytest.mark.parametrize("source", ["https://other.example/a.png", "data:image/png;base64,AAAA"])
async def test_image_that_was_not_uploaded_is_refused(create_article, source):
    error = await create_article(body=f'<img src="{source}">')
    assert error["fields"] == {"body": "invalidImage"}


async def test_deleted_article_is_not_found(client, staff_client, create_article):
    article = await create_article()
    await staff_client.delete(f"/admin/articles/{article['id']}")
    assert (await client.get(f"/articles/{article['id']}")).status_code == 404
