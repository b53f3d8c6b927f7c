"""The long-running side of the client: serves the features and keeps the hub informed."""

import asyncio
import contextlib
import logging
import os

from reachdeck_desktop.capabilities import CapabilityReport
from reachdeck_desktop.connection.hub_api import HubApi
from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.connection.reconnect import maintain_connection
from reachdeck_desktop.connection.registration import register_device
from reachdeck_desktop.credentials import Account
from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.feature import Feature, FeatureContext
from reachdeck_desktop.feature_registry import collect_capabilities
from reachdeck_desktop.generated.models import DeviceRequest, Empty
from reachdeck_desktop.instance import InstanceState, write_instance_state
from reachdeck_desktop.settings import SettingsError, load_settings

logger = logging.getLogger(__name__)

CAPABILITY_CHECK_INTERVAL_SECONDS = 10
LEAVE_TIMEOUT_SECONDS = 2


class Host:
    def __init__(
        self,
        account: Account,
        token: str,
        features: list[Feature],
        *,
        check_interval: float = CAPABILITY_CHECK_INTERVAL_SECONDS,
    ) -> None:
        self._account = account
        self._features = features
        self._check_interval = check_interval
        self._report: CapabilityReport = {}
        self._registered_report: CapabilityReport | None = None
        self._settings_problem: str | None = None
        self._connection = HubConnection(account.hub_url, token)
        self._context = FeatureContext(
            settings=load_settings(),
            connection=self._connection,
            api=HubApi(account.hub_url, token),
            device_id=account.device_id,
        )

    async def run(self) -> None:
        """Serve until cancelled. Raises `SignedOutError` when the session is revoked."""
        self._connection.on_request("device:ping", DeviceRequest, lambda _request: None)
        self._connection.on_disconnect(self._handle_disconnect)
        async with self._context.api, contextlib.AsyncExitStack() as cleanup:
            cleanup.push_async_callback(self._context.close)
            for feature in self._features:
                await feature.start(self._context)
                cleanup.push_async_callback(feature.close)
            cleanup.push_async_callback(self._leave)
            await self._check_capabilities()
            cleanup.callback(asyncio.create_task(self._watch_capabilities()).cancel)
            await maintain_connection(self._connection, self._register)

    async def _register(self) -> None:
        report = self._report
        device = await register_device(
            self._connection,
            device_id=self._account.device_id,
            name=self._account.device_name,
            report=report,
            is_reachable=True,
        )
        is_first_registration = self._registered_report is None
        self._registered_report = report
        self._publish_state()
        if is_first_registration:
            logger.info("Online as %s on %s", device.name, self._account.hub_url)

    async def _leave(self) -> None:
        # The hub fails this computer's running jobs, so the event has to arrive before the close.
        with contextlib.suppress(RequestError):
            await self._connection.request(
                "device:leave", Empty(), Empty, timeout=LEAVE_TIMEOUT_SECONDS
            )
        await self._connection.close()

    def _handle_disconnect(self) -> None:
        if self._registered_report is not None:
            logger.info("Offline")
            self._registered_report = None
            self._publish_state()

    async def _watch_capabilities(self) -> None:
        while True:
            await asyncio.sleep(self._check_interval)
            self._reload_settings()
            await self._check_capabilities()
            if self._registered_report not in (None, self._report):
                # A failure leaves the reports different, so the next check tries again.
                with contextlib.suppress(RequestError):
                    await self._register()

    async def _check_capabilities(self) -> None:
        report = await collect_capabilities(self._features, self._context.settings)
        if report == self._report:
            return
        for capability, reason in report.items():
            if reason != self._report.get(capability):
                logger.info("%s: %s", capability.value, reason or "working")
        self._report = report
        self._context.update_capabilities(report)
        self._publish_state()

    def _reload_settings(self) -> None:
        """Keep the last valid settings while the file is invalid, as it is mid-edit."""
        try:
            self._context.settings = load_settings()
            self._settings_problem = None
        except SettingsError as error:
            if error.message != self._settings_problem:
                logger.warning(error.message)
            self._settings_problem = error.message

    def _publish_state(self) -> None:
        state = InstanceState(
            process_id=os.getpid(),
            is_connected=self._registered_report is not None,
            capabilities=self._report,
        )
        try:
            write_instance_state(state)
        except OSError as error:
            # A full disk is when the owner most needs to reach this computer.
            logger.warning("Could not write the state file: %s", error)
