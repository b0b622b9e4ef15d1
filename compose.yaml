# Reads its values from a .env file beside it. See docs/operations.md.
x-tercet: &tercet
  build: .
  init: true
  restart: unless-stopped
  stop_grace_period: 30s
  depends_on:
    postgres:
      condition: service_healthy
  env_file: .env
  environment:
    DATABASE_URL: postgres://tercet@postgres/tercet
    PGPASSWORD: ${POSTGRES_PASSWORD:?}
    TERCET_SECRET: ${TERCET_SECRET:?}
    PUBLIC_URL: ${PUBLIC_URL:?}
    SMTP_URL: ${SMTP_URL:?}
    MAIL_FROM: ${MAIL_FROM:?}
    # The port is published on loopback only, so whatever arrives came through the host's proxy.
    TERCET_TRUSTED_PROXIES: uniquelocal
  volumes:
    - tercet:/data

services:
  server:
    <<: *tercet
    ports:
      - 127.0.0.1:4000:4000
    healthcheck:
      test: node -e "fetch('http://127.0.0.1:4000/health').then(r => process.exit(Number(!r.ok)))"
      start_period: 1m

  worker:
    <<: *tercet
    command: worker

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: tercet
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U tercet
      interval: 5s
      retries: 20
    volumes:
      - postgres:/var/lib/postgresql/data

volumes:
  tercet:
  postgres:
