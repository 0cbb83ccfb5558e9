import warnings
from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageCms, ImageOps

from lanyuan.core.error_codes import FieldCode
from lanyuan.core.errors import InvalidFieldsError, PayloadTooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
MAX_IMAGE_EDGE = 2048
THUMBNAIL_EDGE = 720
MAX_THUMBNAIL_BYTES = 40_000

# `_decode_image` applies a lower limit than the one that Pillow warns about.
warnings.filterwarnings("ignore", category=Image.DecompressionBombWarning)


def _decode_image(content: bytes) -> Image.Image:
    try:
        image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        if image.mode == "I;16":
            # `convert` clips 16-bit samples instead of scaling them.
            image = image.point(lambda sample: sample / 256).convert("L")
        image.thumbnail((MAX_IMAGE_EDGE, MAX_IMAGE_EDGE))
        return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(
            f"The image exceeds the limit of {MAX_PIXEL_COUNT // 1_000_000} megapixels."
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidFieldsError(
            {"file": FieldCode.INVALID_IMAGE}, "file is not a complete JPEG, PNG or WebP image."
        ) from error


def _flatten_image(image: Image.Image) -> Image.Image:
    """Return the pixels alone, in sRGB on white: no EXIF, XMP, comment or colour profile."""
    foreground = image.convert("RGBA")
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(foreground, mask=foreground)
    if profile := image.info.get("icc_profile"):
        # A damaged or non-RGB profile is ignored, as browsers do.
        with suppress(ImageCms.PyCMSError):
            srgb = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(flattened, BytesIO(profile), srgb, inPlace=True)
    flattened.info.clear()
    return flattened


def _encode_image(image: Image.Image, image_format: str, **options: int) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def _encode_thumbnail(image: Image.Image) -> bytes:
    edge = THUMBNAIL_EDGE
    while True:
        thumbnail = image.copy()
        thumbnail.thumbnail((edge, edge))
        content = _encode_image(thumbnail, "WEBP", quality=78, method=2)
        if len(content) <= MAX_THUMBNAIL_BYTES:
            return content
        edge = edge * 4 // 5


def render_image(content: bytes) -> tuple[bytes, bytes]:
    """Return an upload as an upright JPEG without metadata, and its WebP thumbnail."""
    image = _flatten_image(_decode_image(content))
    return _encode_image(image, "JPEG", quality=88, subsampling=0), _encode_thumbnail(image)
