"""Runs a renderer in its own process. In a thread it would hold the GIL and delay an SOS."""

import asyncio
import multiprocessing
import os
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from typing import TypeVarTuple

MAX_CONCURRENT_RENDERS = 2
RENDER_NICENESS = 10

Arguments = TypeVarTuple("Arguments")

# The fork server starts with the first PDF. It imports the renderers and their fonts once, and
# the CLI, which each new process would otherwise import again as its main module.
process_context = multiprocessing.get_context("forkserver")
process_context.set_forkserver_preload(["night_patrol.cli", "night_patrol.documents.router"])
# Starting a process blocks, so a thread does it. Further renders wait in this pool's queue.
supervisor_threads = ThreadPoolExecutor(MAX_CONCURRENT_RENDERS, "pdf")


async def render_in_subprocess(
    render: Callable[[*Arguments], bytes], *arguments: *Arguments
) -> bytes:
    """A new process for each PDF returns its memory, and its crash fails only one request."""

    def run_process() -> bytes:
        with ProcessPoolExecutor(1, process_context, os.nice, (RENDER_NICENESS,)) as executor:
            return executor.submit(render, *arguments).result()

    return await asyncio.get_running_loop().run_in_executor(supervisor_threads, run_process)
