FROM python:3.11-slim AS build
RUN pip install --no-cache-dir "poetry>=2.5,<3" && python -m venv /opt/hub
ENV VIRTUAL_ENV=/opt/hub
WORKDIR /app
COPY pyproject.toml poetry.lock alembic.ini ./
COPY migrations migrations
COPY reachdeck_hub reachdeck_hub
RUN poetry install --only main --no-interaction

FROM python:3.11-slim
RUN useradd --system --no-create-home hub
COPY --from=build /opt/hub /opt/hub
COPY --from=build /app /app
ENV PATH=/opt/hub/bin:$PATH
USER hub
EXPOSE 8000
HEALTHCHECK CMD ["python", "-c", "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/ready')"]
CMD ["sh", "-c", "reachdeck-hub migrate && exec reachdeck-hub serve --host 0.0.0.0 --port 8000"]
