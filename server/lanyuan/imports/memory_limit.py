import resource
import sys

MAX_MEMORY_BYTES = 512 * 2**20


def limit_process_memory() -> None:
    """Turn an allocation past the limit into a MemoryError.

    An archive can understate its size, and an XML tree is many times larger than its text.
    Only Linux enforces the limit.
    """
    _, hard_limit = resource.getrlimit(resource.RLIMIT_DATA)
    is_limit_higher = hard_limit == resource.RLIM_INFINITY or hard_limit > MAX_MEMORY_BYTES
    if sys.platform == "linux" and is_limit_higher:
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, hard_limit))
