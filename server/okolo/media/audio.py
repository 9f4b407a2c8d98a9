"""Turns an uploaded recording into loudness-normalized mono AAC."""

import itertools
from collections.abc import Iterable, Iterator
from contextlib import suppress
from fractions import Fraction
from pathlib import Path

import av
from av.container import InputContainer
from av.filter import Graph

from okolo.errors import ApiError
from okolo.media.assets import create_temporary_directory, store_asset
from okolo.media.models import Asset, AssetKind
from okolo.media.uploads import MEGABYTE

MAX_AUDIO_BYTES = 200 * MEGABYTE
MAX_DURATION_MIN = 60
# 0.36 MB a minute, which leaves room for the container within 0.4 MB.
BIT_RATE = 48_000
SAMPLE_RATE = 32_000
# The usual target for speech on phones.
LOUDNESS_TARGET = "I=-16:TP=-1.5:LRA=11"
# Other demuxers include playlists, which make FFmpeg open further files and URLs.
INPUT_OPTIONS = {"format_whitelist": "mp3,wav,mov,ogg,flac,aac", "protocol_whitelist": "file"}


def store_audio(path: Path) -> Asset:
    """Store the recording at `path` and return its asset, with the measured duration."""
    with create_temporary_directory() as directory:
        output_path = directory / "recording.m4a"
        try:
            with av.open(str(path), options=INPUT_OPTIONS) as source:
                duration_sec = _encode_aac(_normalize_loudness(_decode_mono(source)), output_path)
        except av.FFmpegError as error:
            raise _create_invalid_audio_error() from error
        return store_asset(output_path, AssetKind.AUDIO, duration_sec=max(1, round(duration_sec)))


def _decode_mono(source: InputContainer) -> Iterator[av.AudioFrame]:
    if not source.streams.audio:
        raise _create_invalid_audio_error()
    _check_duration((source.duration or 0) / av.time_base)

    sample_count = 0
    for frame in _resample_to_mono(_decode_frames(source)):
        frame.pts, frame.time_base = sample_count, Fraction(1, SAMPLE_RATE)
        sample_count += frame.samples
        # The header's duration can be absent or wrong.
        _check_duration(sample_count / SAMPLE_RATE)
        yield frame
    if sample_count == 0:
        raise _create_invalid_audio_error()


def _decode_frames(source: InputContainer) -> Iterator[av.AudioFrame]:
    """Skip undecodable packets, as players do: concatenated MP3s have tags between frames."""
    for packet in source.demux(source.streams.audio[0]):
        with suppress(av.InvalidDataError):
            yield from packet.decode()


def _resample_to_mono(frames: Iterable[av.AudioFrame]) -> Iterator[av.AudioFrame]:
    # A resampler accepts one input format, but the parts of a concatenated file can differ.
    for _format, same_format_frames in itertools.groupby(frames, _get_frame_format):
        resampler = av.AudioResampler("fltp", "mono", SAMPLE_RATE)
        for frame in itertools.chain(same_format_frames, [None]):
            yield from resampler.resample(frame)


def _get_frame_format(frame: av.AudioFrame) -> tuple[str, str, int]:
    return frame.format.name, frame.layout.name, frame.sample_rate


def _normalize_loudness(frames: Iterable[av.AudioFrame]) -> Iterator[av.AudioFrame]:
    graph = Graph()
    graph.link_nodes(
        graph.add_abuffer(
            sample_rate=SAMPLE_RATE,
            format="fltp",
            layout="mono",
            time_base=Fraction(1, SAMPLE_RATE),
        ),
        graph.add("loudnorm", LOUDNESS_TARGET),
        graph.add("aresample", str(SAMPLE_RATE)),
        # loudnorm gives under 3 s of silence an infinite gain, and the encoder refuses the NaNs.
        graph.add("aeval", "if(isnan(val(0)),0,val(0))"),
        graph.add("abuffersink"),
    ).configure()
    for frame in itertools.chain(frames, [None]):
        graph.push(frame)
        yield from _drain_graph(graph)


def _drain_graph(graph: Graph) -> Iterator[av.AudioFrame]:
    while True:
        try:
            frame = graph.pull()
        except (av.BlockingIOError, av.EOFError):
            return
        assert isinstance(frame, av.AudioFrame)
        yield frame


def _encode_aac(frames: Iterable[av.AudioFrame], output_path: Path) -> float:
    """Write `frames` to `output_path` and return their duration in seconds."""
    duration_sec = 0.0
    with av.open(str(output_path), "w", options={"movflags": "+faststart"}) as output:
        stream = output.add_stream("aac", rate=SAMPLE_RATE, layout="mono", bit_rate=BIT_RATE)
        for frame in frames:
            duration_sec += frame.samples / frame.sample_rate
            output.mux(stream.encode(frame))
        output.mux(stream.encode(None))
    return duration_sec


def _check_duration(duration_sec: float) -> None:
    if duration_sec > MAX_DURATION_MIN * 60:
        message = f"The recording exceeds the limit of {MAX_DURATION_MIN} minutes."
        raise ApiError(422, "audio_too_long", message, details={"maxMinutes": MAX_DURATION_MIN})


def _create_invalid_audio_error() -> ApiError:
    message = "The file is damaged, empty, or none of MP3, WAV, M4A, OGG, FLAC and AAC."
    return ApiError(422, "invalid_audio", message)
