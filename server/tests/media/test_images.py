import pytest
from PIL import ExifTags, Image, ImageCms

from petalfall.limits import MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS
from tests.support.api import get_only_issue
from tests.support.media import (
    create_jpeg,
    create_jpeg_claiming_size,
    create_located_jpeg,
    create_noise_jpeg,
    decode_image,
    encode_image,
)

SIZE_QUERIES = ["", "?size=display", "?size=thumbnail"]


def upload_image(editor, content):
    return editor.put("/media/photo.jpg", content=content)


@pytest.mark.parametrize("query", SIZE_QUERIES)
def test_no_size_carries_the_location(client, editor, query):
    content = create_located_jpeg()
    assert content.count(b"Orchard") == 3
    upload_image(editor, content)
    response = client.get(f"/media/photo.jpg{query}")
    assert b"Orchard" not in response.content
    assert not decode_image(response).getexif()


@pytest.mark.parametrize("query", SIZE_QUERIES)
def test_sideways_photo_is_served_upright(client, editor, query):
    sideways = Image.new("RGB", (60, 40), "black")
    sideways.paste("white", (0, 0, 30, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    upload_image(editor, encode_image(sideways, exif=exif))
    image = decode_image(client.get(f"/media/photo.jpg{query}")).convert("L")
    assert image.size == (40, 60)
    assert image.getpixel((20, 5)) > 200 > image.getpixel((20, 55))


def test_sizes_keep_the_aspect_ratio(client, editor):
    upload_image(editor, create_jpeg((8000, 800)))
    sizes = [decode_image(client.get(f"/media/photo.jpg{query}")).size for query in SIZE_QUERIES]
    assert sizes == [(4000, 400), (1600, 160), (480, 48)]


@pytest.mark.parametrize("size", [(480, 480), (2000, 2000)])
def test_thumbnail_of_pure_noise_fits_in_40_kb(client, editor, size):
    upload_image(editor, create_noise_jpeg(size))
    assert len(client.get("/media/photo.jpg?size=thumbnail").content) <= 40_000


@pytest.mark.parametrize(
    "content",
    [
        encode_image(Image.new("L", (8, 8))),
        encode_image(Image.new("CMYK", (8, 8))),
        create_jpeg(progressive=True),
        create_jpeg(format="MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))]),
        create_jpeg(icc_profile=ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()),
        create_jpeg(icc_profile=b"unusable"),
        create_jpeg((9000, 1)),
    ],
    ids=["gray", "cmyk", "progressive", "mpo", "profile", "bad-profile", "one-row"],
)
def test_jpeg_variant_is_served_as_plain_rgb(client, editor, content):
    assert upload_image(editor, content).status_code == 201
    image = decode_image(client.get("/media/photo.jpg"))
    assert (image.format, image.mode, "icc_profile" in image.info) == ("JPEG", "RGB", False)


def test_png_is_refused_whatever_its_key(editor):
    response = upload_image(editor, create_jpeg(format="PNG"))
    assert get_only_issue(response)["code"] == "unsupported_media"


def test_truncated_jpeg_is_refused(editor):
    response = upload_image(editor, create_noise_jpeg((200, 200))[:-5000])
    assert get_only_issue(response)["code"] == "corrupt_media"


def test_image_at_the_byte_limit_is_accepted(editor):
    assert upload_image(editor, create_jpeg().ljust(MAX_IMAGE_BYTES, b"\0")).status_code == 201


def test_image_past_the_byte_limit_is_refused(editor):
    issue = get_only_issue(upload_image(editor, create_jpeg().ljust(MAX_IMAGE_BYTES + 1, b"\0")))
    assert (issue["code"], issue["limit"]) == ("image_too_large", MAX_IMAGE_BYTES)


@pytest.mark.parametrize("size", [(10_000, 6001), (65_000, 65_000)])
def test_image_past_the_pixel_limit_is_refused(editor, size):
    issue = get_only_issue(upload_image(editor, create_jpeg_claiming_size(*size)))
    assert (issue["code"], issue["limit"]) == ("image_too_many_pixels", MAX_IMAGE_PIXELS)
