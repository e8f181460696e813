from dev.databases import PROJECT_DIRECTORY

SAMPLE_DIRECTORY = PROJECT_DIRECTORY / "dev" / "media"

AUDIO = (SAMPLE_DIRECTORY / "audio-20s.m4a").read_bytes()
H264_VIDEO = (SAMPLE_DIRECTORY / "video-h264-8s.mp4").read_bytes()
HEVC_VIDEO = (SAMPLE_DIRECTORY / "video-hevc-3s.mov").read_bytes()
LONG_VIDEO = (SAMPLE_DIRECTORY / "video-h264-90s.mp4").read_bytes()
PHOTO = (SAMPLE_DIRECTORY / "photo.jpg").read_bytes()
SIGNATURE = (SAMPLE_DIRECTORY / "signature.png").read_bytes()
