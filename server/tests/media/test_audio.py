import io

import av
import numpy as np
import pytest
from PIL import Image

from okolo.media import audio
from tests.support.media_files import (
    create_cover_art_tag,
    create_tone,
    encode_audio,
    encode_image,
    upload_file,
)


def open_processed_audio(client, content: bytes):
    url = upload_file(client, content).json["url"]
    return av.open(io.BytesIO(client.get(url).data))


def encode_mp3(duration_sec: float, rate: int = 48_000) -> bytes:
    return encode_audio(create_tone(duration_sec, rate=rate), "mp3", "libmp3lame", rate)


def measure_level_db(container) -> float:
    samples = np.concatenate([frame.to_ndarray()[0] for frame in container.decode(audio=0)])
    return float(10 * np.log10(np.mean(samples**2)))


@pytest.mark.parametrize(
    ("container", "codec"),
    [("wav", "pcm_s16le"), ("mp3", "libmp3lame"), ("ipod", "aac"), ("ogg", "libopus")],
)
def test_recording_becomes_mono_aac(editor_client, container, codec):
    content = encode_audio(create_tone(1), container, codec)

    stream = open_processed_audio(editor_client, content).streams.audio[0]

    assert (stream.cctx.codec.name, stream.cctx.channels) == ("aac", 1)


def test_duration_is_measured(editor_client):
    assert upload_file(editor_client, encode_audio(create_tone(7))).json["durationSec"] == 7


def test_tags_in_a_legacy_encoding_are_ignored(editor_client):
    content = encode_audio(create_tone(1)).replace(b"Lavf", "Żółć".encode("windows-1250"))

    assert upload_file(editor_client, content).status_code == 201


def test_mp3_with_cover_art_is_a_recording(editor_client):
    content = create_cover_art_tag() + encode_mp3(duration_sec=1)

    assert upload_file(editor_client, content).json["kind"] == "audio"


@pytest.mark.parametrize("second_rate", [48_000, 32_000])
def test_concatenated_mp3s_keep_both_parts(editor_client, second_rate):
    content = encode_mp3(2) + create_cover_art_tag() + encode_mp3(3, second_rate)

    assert upload_file(editor_client, content).json["durationSec"] == 5


def test_very_short_recording_counts_as_one_second(editor_client):
    assert upload_file(editor_client, encode_audio(create_tone(0.01))).json["durationSec"] == 1


def test_noise_takes_at_most_400_kilobytes_a_minute(editor_client):
    noise = np.random.default_rng(1).uniform(-0.5, 0.5, 15 * 48_000)

    assert upload_file(editor_client, encode_audio(noise)).json["sizeBytes"] <= 400_000 / 4


def test_quiet_and_loud_recordings_are_normalized_to_one_level(editor_client):
    quiet = open_processed_audio(editor_client, encode_audio(create_tone(5, amplitude=0.02)))
    loud = open_processed_audio(editor_client, encode_audio(create_tone(5, amplitude=0.9)))

    assert measure_level_db(quiet) == pytest.approx(measure_level_db(loud), abs=1)


@pytest.mark.parametrize("duration_sec", [1, 5])
def test_silence_is_accepted(editor_client, duration_sec):
    silence = encode_audio(create_tone(duration_sec, amplitude=0))

    assert upload_file(editor_client, silence).json["durationSec"] == duration_sec


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"plain text",
        b"ffconcat version 1.0\nfile other.wav\n",
        encode_image(Image.new("RGB", (8, 8))),
    ],
    ids=["empty", "text", "playlist", "photo"],
)
def test_file_that_is_no_recording_is_refused(editor_client, content):
    assert upload_file(editor_client, content, "audio").json["code"] == "invalid_audio"


def test_recording_over_the_duration_limit_is_refused(editor_client):
    rate = 100
    samples = create_tone(audio.MAX_DURATION_MIN * 60 + 1, rate=rate)

    error = upload_file(editor_client, encode_audio(samples, rate=rate)).json

    assert (error["code"], error["details"]) == ("audio_too_long", {"maxMinutes": 60})
