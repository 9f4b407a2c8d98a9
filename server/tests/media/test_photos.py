import io

import numpy as np
import pytest
from PIL import ExifTags, Image, ImageCms

from okolo.media.uploads import MEGABYTE
from tests.support.media_files import create_png_bomb, encode_image, upload_file

RED, BLUE, WHITE = (255, 0, 0), (0, 0, 255), (255, 255, 255)


def process_photo(client, content: bytes, url_key: str = "url") -> Image.Image:
    url = upload_file(client, content).json[url_key]
    return Image.open(io.BytesIO(client.get(url).data))


def create_red_over_blue_image() -> Image.Image:
    image = Image.new("RGB", (60, 120), BLUE)
    image.paste(RED, (0, 0, 60, 60))
    return image


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "TIFF", "WEBP"])
def test_rotated_photo_is_stored_upright(editor_client, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    sideways = create_red_over_blue_image().transpose(Image.Transpose.ROTATE_90)

    photo = process_photo(editor_client, encode_image(sideways, image_format, exif=exif.tobytes()))

    assert photo.size == (60, 120)
    assert photo.getpixel((30, 20)) == pytest.approx(RED, abs=12)


@pytest.mark.parametrize("url_key", ["url", "thumbnailUrl"])
def test_metadata_is_removed(editor_client, url_key):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    content = encode_image(Image.new("RGB", (8, 8)), exif=exif, comment="Anna", xmp=b"<gps/>")

    photo = process_photo(editor_client, content, url_key)

    assert not {"exif", "comment", "xmp"} & photo.info.keys()


def test_cmyk_photo_keeps_its_colour(editor_client):
    photo = process_photo(editor_client, encode_image(Image.new("CMYK", (8, 8), (0, 255, 255, 0))))

    assert photo.getpixel((4, 4)) == pytest.approx(RED, abs=8)


def test_colour_profile_is_applied(editor_client):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ")
    swapped_profile = swapped_profile.replace(b"temp", b"bXYZ")
    content = encode_image(Image.new("RGB", (8, 8), RED), icc_profile=swapped_profile)

    assert process_photo(editor_client, content).getpixel((4, 4)) == pytest.approx(BLUE, abs=8)


def test_damaged_colour_profile_is_ignored(editor_client):
    content = encode_image(Image.new("RGB", (8, 8), RED), icc_profile=b"damaged")

    assert process_photo(editor_client, content).getpixel((4, 4)) == pytest.approx(RED, abs=8)


@pytest.mark.parametrize(
    ("mode", "options"), [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0})]
)
def test_transparency_becomes_white(editor_client, mode, options):
    content = encode_image(Image.new(mode, (8, 8), 0), "PNG", **options)

    assert process_photo(editor_client, content).getpixel((4, 4)) == WHITE


def test_sixteen_bit_grey_keeps_its_brightness(editor_client):
    content = encode_image(Image.new("I;16", (8, 8), 32_768), "PNG")

    assert process_photo(editor_client, content).getpixel((4, 4)) == pytest.approx([128] * 3, abs=2)


def test_25_megabyte_photo_is_reduced_to_the_detail_size(editor_client):
    pixels = np.random.default_rng(1).integers(0, 256, (3000, 4000, 3), dtype=np.uint8)
    content = encode_image(Image.fromarray(pixels), quality=98, subsampling=0)
    assert len(content) > 25 * MEGABYTE

    assert process_photo(editor_client, content).size == (1600, 1200)


def test_thumbnail_fits_480_pixels(editor_client):
    content = encode_image(Image.new("RGB", (1000, 500)))

    assert process_photo(editor_client, content, "thumbnailUrl").size == (480, 240)


def test_very_narrow_image_keeps_one_row_of_pixels(editor_client):
    content = encode_image(Image.new("RGB", (20_000, 3)))

    assert process_photo(editor_client, content, "thumbnailUrl").size == (480, 1)


def test_same_photo_is_stored_once(editor_client):
    content = encode_image(create_red_over_blue_image())

    assert upload_file(editor_client, content).json == upload_file(editor_client, content).json


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg onload='alert(1)'/>", encode_image(create_red_over_blue_image())[:-80]],
    ids=["empty", "svg", "truncated"],
)
def test_file_that_is_no_complete_photo_is_refused(editor_client, content):
    assert upload_file(editor_client, content, "photo").json["code"] == "invalid_photo"


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side_px", [11_000, 100_000])
def test_more_than_120_megapixels_are_refused(editor_client, side_px):
    error = upload_file(editor_client, create_png_bomb(side_px, side_px)).json

    assert (error["code"], error["details"]) == ("too_many_pixels", {"maxMegapixels": 120})


@pytest.mark.parametrize("kind", ["photo", None])
def test_photo_over_40_megabytes_is_refused(editor_client, kind):
    content = encode_image(Image.new("RGB", (8, 8))) + bytes(40 * MEGABYTE)

    response = upload_file(editor_client, content, kind)

    assert (response.status_code, response.json["details"]) == (413, {"maxBytes": 40 * MEGABYTE})
