# One server on SQLite, for a TLS proxy on the same machine. Settings go in .env: see docs/running.md.
services:
  server:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
      SMTP_URL: ${SMTP_URL:?Set SMTP_URL in .env}
      # The port is published on loopback only, so a private address is the proxy's.
      TRUST_PROXY: ${TRUST_PROXY:-uniquelocal}
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - data:/data
      # The keys for push: see docs/phone-apps.md.
      - ./keys:/keys:ro
    stop_grace_period: 30s

volumes:
  data:
