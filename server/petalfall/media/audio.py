"""Validation of MP3 and AAC uploads, and removal of metadata that can hold a location."""

from dataclasses import dataclass
from io import BytesIO

import av
from av.container import InputContainer
from av.stream import Disposition

from petalfall.limits import MAX_AUDIO_BYTES, MAX_AUDIO_SECONDS
from petalfall.media.errors import RefusedMediaError

# Demuxer name: the matching muxer name and content type.
FORMATS = {
    "mp3": ("mp3", "audio/mpeg"),
    "aac": ("adts", "audio/aac"),
    "mov": ("mp4", "audio/mp4"),
}
CODECS = ("mp3", "aac")
# The ID3v1 fields, which credit a clip, and the encoder's name.
CREDIT_TAGS = {"album", "artist", "comment", "date", "encoder", "genre", "title", "track"}
# Encoders pad a clip, so one cut at the limit measures slightly more.
ENCODER_PADDING_SECONDS = 0.25
UNSUPPORTED_MESSAGE = "The file is not a JPEG image, or MP3 or AAC audio."


@dataclass(frozen=True)
class AudioClip:
    content: bytes
    content_type: str
    duration_seconds: float


def read_audio(content: bytes) -> AudioClip:
    if len(content) > MAX_AUDIO_BYTES:
        message = f"The file exceeds {MAX_AUDIO_BYTES} bytes."
        raise RefusedMediaError("audio_too_large", message, MAX_AUDIO_BYTES)
    try:
        with open_container(content) as container:
            check_streams(container)
            muxer_name, content_type = FORMATS[container.format.name.split(",")[0]]
            duration_seconds = measure_duration(container)
            # Phones record MP4, with coordinates in a box or a street address as the title.
            may_hold_location = muxer_name == "mp4" or not has_only_credit_tags(container)
        if may_hold_location:
            content = remove_metadata(content, muxer_name)
    except (av.FFmpegError, ValueError, OverflowError) as error:
        raise RefusedMediaError("unsupported_media", UNSUPPORTED_MESSAGE) from error
    return AudioClip(content, content_type, duration_seconds)


def open_container(content: bytes) -> InputContainer:
    # The allowlists exclude playlist formats, which open other files, and cover art decoders.
    options = {"format_whitelist": ",".join(FORMATS), "codec_whitelist": "mp3,mp3float,aac"}
    return av.open(BytesIO(content), "r", options=options, metadata_errors="ignore")


def check_streams(container: InputContainer) -> None:
    streams = container.streams
    codec_context = streams.audio[0].codec_context if len(streams.audio) == 1 else None
    has_video = any(Disposition.attached_pic not in stream.disposition for stream in streams.video)
    if codec_context is None or codec_context.codec.canonical_name not in CODECS or has_video:
        raise RefusedMediaError("unsupported_media", UNSUPPORTED_MESSAGE)


def measure_duration(container: InputContainer) -> float:
    """Sum the packet durations, since the header's duration can be far off."""
    duration_seconds = 0.0
    is_decodable = False
    for packet in container.demux(container.streams.audio[0]):
        if packet.duration and packet.time_base:
            duration_seconds += float(packet.duration * packet.time_base)
        if duration_seconds > MAX_AUDIO_SECONDS + ENCODER_PADDING_SECONDS:
            message = f"The audio is longer than {MAX_AUDIO_SECONDS} s."
            raise RefusedMediaError("audio_too_long", message, MAX_AUDIO_SECONDS)
        is_decodable = is_decodable or bool(packet.decode())
    if not is_decodable:
        raise RefusedMediaError("corrupt_media", "The audio has no decodable frame.")
    return round(duration_seconds, 3)


def has_only_credit_tags(container: InputContainer) -> bool:
    """Return whether there is no cover art, no chapter and no tag outside `CREDIT_TAGS`."""
    has_other_content = len(container.streams) > 1 or bool(container.chapters())
    return not has_other_content and container.metadata.keys() <= CREDIT_TAGS


def remove_metadata(content: bytes, muxer_name: str) -> bytes:
    """Copy the audio packets into a new container, without re-encoding them."""
    output = BytesIO()
    with open_container(content) as source, av.open(output, "w", format=muxer_name) as target:
        source_stream = source.streams.audio[0]
        target_stream = target.add_stream_from_template(source_stream)
        for packet in source.demux(source_stream):
            if packet.size:
                packet.stream = target_stream
                target.mux(packet)
    return output.getvalue()
