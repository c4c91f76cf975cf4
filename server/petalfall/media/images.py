"""Validation of JPEG uploads, and their conversion to upright copies without metadata."""

from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageCms, ImageOps

from petalfall.limits import MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS
from petalfall.media.errors import RefusedMediaError

JPEG_SIGNATURE = b"\xff\xd8\xff"
MAX_EDGE = 4096

# Variant name: longest edge in pixels and size limit in bytes. Largest first.
VARIANT_LIMITS = {
    "full": (MAX_EDGE, MAX_IMAGE_BYTES),
    "display": (1600, 600_000),
    "thumbnail": (480, 40_000),
}
JPEG_QUALITIES = (85, 75, 60, 45, 30, 15, 5)


def create_image_variants(content: bytes) -> dict[str, bytes]:
    if len(content) > MAX_IMAGE_BYTES:
        message = f"The image exceeds {MAX_IMAGE_BYTES} bytes."
        raise RefusedMediaError("image_too_large", message, MAX_IMAGE_BYTES)
    image = decode_image(content)
    variants = {}
    for name, (max_edge, max_bytes) in VARIANT_LIMITS.items():
        image.thumbnail((max_edge, max_edge), Image.Resampling.LANCZOS)
        variants[name] = encode_image(image, max_bytes)
    return variants


def decode_image(content: bytes) -> Image.Image:
    """Return upright sRGB pixels. Only a full decode detects a truncated file."""
    try:
        source = Image.open(BytesIO(content), formats=["JPEG"])
        if source.width * source.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        # The decoder halves a photo above MAX_EDGE as it reads, which saves most of the memory.
        divisor = max(source.size) // (MAX_EDGE // 2) or 1
        source.draft(None, (source.width // divisor or 1, source.height // divisor or 1))
        ImageOps.exif_transpose(source, in_place=True)
        image = convert_to_srgb(source)
    except Image.DecompressionBombError as error:
        message = f"The image exceeds {MAX_IMAGE_PIXELS} pixels."
        raise RefusedMediaError("image_too_many_pixels", message, MAX_IMAGE_PIXELS) from error
    except Exception as error:
        # Pillow reports malformed data with many exception types, and no I/O happens here.
        raise RefusedMediaError("corrupt_media", "The JPEG cannot be decoded.") from error
    image.info.clear()
    return image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the embedded color profile, which iPhone photos need. Ignore an unusable one."""
    if profile := image.info.get("icc_profile"):
        with suppress(ImageCms.PyCMSError):
            srgb = ImageCms.createProfile("sRGB")
            return (
                ImageCms.profileToProfile(image, BytesIO(profile), srgb, outputMode="RGB") or image
            )
    return image.convert("RGB")


def encode_image(image: Image.Image, max_bytes: int) -> bytes:
    """Return a JPEG at the highest of `JPEG_QUALITIES` that fits in `max_bytes`."""
    for quality in JPEG_QUALITIES:
        output = BytesIO()
        image.save(output, "JPEG", quality=quality)
        if output.tell() <= max_bytes:
            break
    return output.getvalue()
