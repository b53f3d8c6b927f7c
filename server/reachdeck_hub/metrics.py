"""Prometheus metrics of one hub process. No label names an account or a device."""

from collections.abc import Iterator

from prometheus_client import CollectorRegistry, ProcessCollector, generate_latest
from prometheus_client.core import CounterMetricFamily, GaugeMetricFamily, Metric

from reachdeck_hub.hub import Hub
from reachdeck_hub.realtime.connection import Role


class Metrics:
    def __init__(self, hub: Hub) -> None:
        self._hub = hub
        # Plain integers, since a prometheus_client Counter takes a lock on each relayed message.
        self.accepted_event_count = 0
        self.refused_event_count = 0
        self._registry = CollectorRegistry()
        self._registry.register(self)
        ProcessCollector(registry=self._registry)

    def collect(self) -> Iterator[Metric]:
        connections = self._hub.connections
        yield GaugeMetricFamily("reachdeck_sockets", "Signed-in sockets", len(connections))
        stream_count = sum(
            stream.role is Role.HOST for item in connections for stream in item.streams.values()
        )
        yield GaugeMetricFamily("reachdeck_streams", "Open streams", stream_count)
        events = CounterMetricFamily("reachdeck_events", "Socket events", labels=["outcome"])
        events.add_metric(["ok"], self.accepted_event_count)
        events.add_metric(["refused"], self.refused_event_count)
        yield events

    def render_text(self) -> bytes:
        return generate_latest(self._registry)
