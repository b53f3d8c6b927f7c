import os
from pathlib import PurePosixPath

import psutil

from reachdeck_desktop.files.backend import Volume

# Where desktops and administrators mount drives and network shares.
USER_MOUNT_PREFIXES = ("/media/", "/run/media/", "/mnt/")
# Block devices that are mounted here belong to the system or to packages.
SYSTEM_MOUNT_PREFIXES = ("/boot/", "/efi/", "/snap/", "/var/", "/etc/", "/usr/", "/nix/")


def is_user_volume(device: str, mount_point: str) -> bool:
    directory = mount_point + "/"
    if mount_point == "/" or directory.startswith(SYSTEM_MOUNT_PREFIXES):
        return False
    return device.startswith("/dev/") or directory.startswith(USER_MOUNT_PREFIXES)


class LinuxFileSystem:
    permission_hint: str | None = None

    def list_volumes(self) -> list[Volume]:
        mount_points = {
            partition.mountpoint
            for partition in psutil.disk_partitions(all=True)
            if partition.fstype != "tmpfs"
            and is_user_volume(partition.device, partition.mountpoint)
        }
        mounted = [Volume(PurePosixPath(path).name, path) for path in sorted(mount_points)]
        return [Volume("System", "/"), *mounted]

    def is_hidden(self, entry: os.DirEntry[str]) -> bool:
        return entry.name.startswith(".")

    def replace_reserved_name(self, name: str) -> str:
        return name
