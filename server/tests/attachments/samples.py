import struct

from dev.demo_data.incidents import SAMPLE_DIRECTORY

AUDIO = (SAMPLE_DIRECTORY / "audio-20s.m4a").read_bytes()
H264_VIDEO = (SAMPLE_DIRECTORY / "video-h264-8s.mp4").read_bytes()
HEVC_VIDEO = (SAMPLE_DIRECTORY / "video-hevc-3s.mov").read_bytes()
LONG_VIDEO = (SAMPLE_DIRECTORY / "video-h264-90s.mp4").read_bytes()
PHOTO = (SAMPLE_DIRECTORY / "photo.jpg").read_bytes()
SIGNATURE = (SAMPLE_DIRECTORY / "signature.png").read_bytes()


def build_padded_video(size_bytes):
    """A playable video of exactly `size_bytes`: the sample, then an MP4 `free` box."""
    box_header = struct.pack(">I4s", size_bytes - len(H264_VIDEO), b"free")
    return (H264_VIDEO + box_header).ljust(size_bytes, b"\0")
