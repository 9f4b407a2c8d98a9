"""Speaks the demo town's transcripts with espeak-ng: `python -m okolo_dev.demo_recordings`."""

import subprocess
import tempfile
from pathlib import Path

import av

from okolo_dev.demo.sources import RECORDING_DIRECTORY, read_toml

VOICES = {"pl": "pl", "de": "de", "en": "en-gb", "cs": "cs"}
WORDS_PER_MINUTE = 160
SAMPLE_RATE_HZ = 22_050
BIT_RATE = 32_000


def encode_aac(wave_path: Path, output_path: Path) -> None:
    with (
        av.open(wave_path) as source,
        av.open(output_path, "w", format="mp4", options={"movflags": "faststart"}) as output,
    ):
        stream = output.add_stream("aac", rate=SAMPLE_RATE_HZ, layout="mono", bit_rate=BIT_RATE)
        for frame in source.decode(audio=0):
            output.mux(stream.encode(frame))
        output.mux(stream.encode(None))


def generate_recordings() -> None:
    RECORDING_DIRECTORY.mkdir(exist_ok=True)
    with tempfile.TemporaryDirectory() as temporary_directory:
        wave_path = Path(temporary_directory) / "speech.wav"
        for key, stop in read_toml("content/audio-stops.toml").items():
            for language, text in stop["transcript"].items():
                options = [
                    "-v",
                    VOICES[language],
                    "-s",
                    str(WORDS_PER_MINUTE),
                    "-w",
                    str(wave_path),
                ]
                subprocess.run(["espeak-ng", *options, text], check=True)
                encode_aac(wave_path, RECORDING_DIRECTORY / f"{key}.{language}.m4a")


if __name__ == "__main__":
    generate_recordings()
