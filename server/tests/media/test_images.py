import random
import struct
import zlib
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from lanyuan.media.processing import MAX_THUMBNAIL_BYTES, render_image


def encode_image(image, image_format="PNG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def render_pixels(image):
    return Image.open(BytesIO(render_image(encode_image(image))[0]))


def build_png_claiming(width, height):
    content = encode_image(Image.new("RGB", (1, 1)))
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def upload(client, content):
    return client.post("/admin/images", files={"file": ("../../photo.jpg", content)})


async def test_upload_is_served_publicly_with_immutable_caching(staff_client, client):
    image = (await upload(staff_client, encode_image(Image.new("RGB", (80, 60))))).json()

    responses = [await client.get(image[name]) for name in ("url", "thumbnailUrl")]

    assert [Image.open(BytesIO(item.content)).format for item in responses] == ["JPEG", "WEBP"]
    assert all("immutable" in item.headers["Cache-Control"] for item in responses)


async def test_repeated_upload_returns_the_same_image(staff_client):
    content = encode_image(Image.new("RGB", (8, 6)))

    first, second = [(await upload(staff_client, content)).json() for _ in range(2)]

    assert first["id"] == second["id"]


def test_orientation_is_applied_and_metadata_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "private"
    content = encode_image(Image.new("RGB", (80, 60)), "JPEG", exif=exif, comment="private")

    for rendered in render_image(content):
        assert Image.open(BytesIO(rendered)).size == (60, 80)
        assert b"private" not in rendered


def test_thumbnail_of_noise_stays_within_the_limit():
    noise = Image.frombytes("RGB", (800, 800), random.Random(1).randbytes(800 * 800 * 3))

    _image, thumbnail = render_image(encode_image(noise))

    assert len(thumbnail) <= MAX_THUMBNAIL_BYTES


def test_transparency_becomes_white():
    assert render_pixels(Image.new("RGBA", (8, 8))).getpixel((4, 4)) == (255, 255, 255)


def test_sixteen_bit_grey_keeps_its_tone():
    assert render_pixels(Image.new("I;16", (8, 8), 32768)).getpixel((4, 4)) == (128, 128, 128)


@pytest.mark.parametrize("edge", [7100, 60_000])
async def test_too_many_pixels_is_413_and_names_the_limit(staff_client, edge):
    response = await upload(staff_client, build_png_claiming(edge, edge))

    assert response.status_code == 413
    assert "50 megapixels" in response.json()["message"]


async def test_file_over_twenty_megabytes_is_413(staff_client):
    response = await upload(staff_client, bytes(21 * 1024 * 1024))

    assert (response.status_code, response.json()["code"]) == (413, "payloadTooLarge")


async def test_file_over_the_json_limit_is_accepted(staff_client):
    content = encode_image(Image.new("RGB", (800, 800)), compress_level=0)

    assert len(content) > 1024 * 1024
    assert (await upload(staff_client, content)).status_code == 201


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        encode_image(Image.new("RGB", (8, 8)), "TIFF"),
        encode_image(Image.linear_gradient("L"), "JPEG")[:-200],
    ],
    ids=["empty", "svg", "tiff", "truncated"],
)
async def test_unusable_file_is_422(staff_client, content):
    assert (await upload(staff_client, content)).json()["fields"] == {"file": "invalidImage"}


@pytest.mark.parametrize("name", ["a" * 32 + ".jpg", "..%2Fsecret", "a" * 32 + "%00.jpg"])
async def test_unknown_file_is_404_and_not_cached(client, name):
    response = await client.get(f"/media/{name}")

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-store")
