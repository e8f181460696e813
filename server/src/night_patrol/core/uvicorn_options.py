from typing import Any

UVICORN_OPTIONS: dict[str, Any] = {
    # RequestLogMiddleware replaces uvicorn's access log, which prints query strings.
    "access_log": False,
    "log_config": None,
    "server_header": False,
    "timeout_graceful_shutdown": 10,
    # Longer than the 60 s between pings, so that a phone reuses its connection.
    "timeout_keep_alive": 75,
    "ws_max_size": 16 * 1024,
    # Compressing PCM audio costs more time than it saves.
    "ws_per_message_deflate": False,
}
