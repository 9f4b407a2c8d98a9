"""Generated images and recordings."""

import io
import struct
import zlib

import av
import numpy as np
from PIL import Image


def encode_image(image: Image.Image, image_format: str = "JPEG", **options) -> bytes:
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_png_bomb(width: int, height: int) -> bytes:
    """Return a tiny PNG whose header declares `width` by `height` pixels."""
    content = bytearray(encode_image(Image.new("RGB", (1, 1)), "PNG"))
    content[16:24] = struct.pack(">II", width, height)
    content[29:33] = struct.pack(">I", zlib.crc32(content[12:29]))
    return bytes(content)


def create_tone(duration_sec: float, amplitude: float = 0.3, rate: int = 48_000) -> np.ndarray:
    times = np.arange(int(duration_sec * rate)) / rate
    return amplitude * np.sin(2 * np.pi * 440 * times)


def encode_audio(
    samples: np.ndarray, container: str = "wav", codec: str = "pcm_s16le", rate: int = 48_000
) -> bytes:
    """Return a stereo file with `samples` in both channels."""
    output = io.BytesIO()
    with av.open(output, "w", format=container) as file:
        stream = file.add_stream(codec, rate=rate, layout="stereo")
        channels = np.stack([samples, samples]).astype(np.float32)
        frame = av.AudioFrame.from_ndarray(channels, format="fltp", layout="stereo")
        frame.sample_rate, frame.pts = rate, 0
        file.mux(stream.encode(frame))
        file.mux(stream.encode(None))
    return output.getvalue()


def create_cover_art_tag() -> bytes:
    """Return an ID3v2.3 tag with a JPEG as its front cover."""
    payload = b"\0image/jpeg\0\3\0" + encode_image(Image.new("RGB", (300, 300), "red"))
    frame = b"APIC" + struct.pack(">IH", len(payload), 0) + payload
    synchsafe_size = bytes((len(frame) >> shift) & 0x7F for shift in (21, 14, 7, 0))
    return b"ID3\3\0\0" + synchsafe_size + frame


def upload_file(client, content: bytes, kind: str | None = None):
    query = {"kind": kind} if kind else {}
    return client.post("/media", query_string=query, data={"file": (io.BytesIO(content), "file")})
