from typing import Any

UVICORN_OPTIONS: dict[str, Any] = {
    # RequestLogMiddleware replaces uvicorn's access log, which prints query strings.
    "access_log": False,
    "log_config": None,
    "server_header": False,
    "timeout_graceful_shutdown": 10,
    # Longer than the 60 s between pings, so that a phone reuses its connection.
    "timeout_keep_alive": 75,
    # The ping only finds dead phones; the heartbeat frame keeps a connection open. At the default
    # of 20 s, 20,000 sockets take 1,000 pings and pongs a second.
    "ws_ping_interval": 60,
    "ws_max_size": 16 * 1024,
    # Compressing PCM audio costs more time than it saves.
    "ws_per_message_deflate": False,
}
