# A hub with PostgreSQL, behind Caddy for TLS. See docs/self-hosting.md.
name: reachdeck

services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: reachdeck
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '--host=127.0.0.1', '--username=reachdeck']
      interval: 5s

  hub:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgresql://reachdeck:${POSTGRES_PASSWORD}@database/reachdeck
      SECRET_KEY: ${SECRET_KEY:?set it in .env}
      # The hub publishes no port, and Caddy replaces a client's X-Forwarded-For.
      TRUSTED_PROXIES: '*'
    ulimits:
      nofile: 65536
    depends_on:
      database:
        condition: service_healthy

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${HUB_DOMAIN:?set it in .env} --to hub:8000
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - certificates:/data

volumes:
  database:
  certificates:
