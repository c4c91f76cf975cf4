"""Media files, generated so that the tests need no binary fixtures."""

import random
from io import BytesIO

import av
from PIL import ExifTags, Image

SAMPLE_RATE = 8000


def create_jpeg(size=(64, 48), color="red", **save_options):
    return encode_image(Image.new("RGB", size, color), **save_options)


def create_noise_jpeg(size, quality=90):
    """Return random pixels, the worst case for compression."""
    pixels = random.Random(0).randbytes(size[0] * size[1] * 3)
    return encode_image(Image.frombytes("RGB", size, pixels), quality=quality)


def create_located_jpeg():
    """Return a JPEG with the word "Orchard" in its GPS data, comment and XMP packet."""
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "Orchard"
    return create_jpeg(exif=exif, comment="Orchard", xmp=b"<x:xmpmeta>Orchard</x:xmpmeta>")


def create_jpeg_claiming_size(width, height):
    """Return a tiny JPEG whose frame header claims other dimensions."""
    content = create_jpeg()
    offset = content.index(b"\xff\xc0") + 5
    return content[:offset] + height.to_bytes(2) + width.to_bytes(2) + content[offset + 4 :]


def encode_image(image, format="JPEG", **save_options):
    output = BytesIO()
    image.save(output, format, **save_options)
    return output.getvalue()


def decode_image(response):
    return Image.open(BytesIO(response.content))


def create_audio(seconds=1, container_format="mp3", codec="mp3", tags=None, options=None):
    output = BytesIO()
    with av.open(output, "w", format=container_format, options=options) as container:
        container.metadata.update(tags or {})
        stream = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono")
        frame = av.AudioFrame("s16", "mono", SAMPLE_RATE * seconds)
        frame.planes[0].update(bytes(frame.planes[0].buffer_size))
        frame.sample_rate, frame.pts = SAMPLE_RATE, 0
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()


def add_cover_art(mp3, jpeg):
    """Prepend an ID3v2.3 tag with `jpeg` as the front cover."""
    picture = b"\0image/jpeg\0\x03\0" + jpeg
    frame = b"APIC" + len(picture).to_bytes(4) + b"\0\0" + picture
    syncsafe_size = bytes(len(frame) >> shift & 0x7F for shift in (21, 14, 7, 0))
    return b"ID3\x03\0\0" + syncsafe_size + frame + mp3
