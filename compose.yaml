# One API server with PostgreSQL and Valhalla. See docs/deployment.md.
services:
  api:
    build: .
    init: true
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://tour_guide:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/tour_guide
      HOST: 0.0.0.0
      PORT: '3000'
      # The host's proxy arrives from the gateway of the network below.
      TRUSTED_PROXIES: 172.30.87.1,${TRUSTED_PROXIES:-}
    ports:
      # For a reverse proxy on the host, which terminates TLS.
      - 127.0.0.1:3000:3000
    # Generations in flight can take 23 s to finish.
    stop_grace_period: 30s
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: tour_guide
      POSTGRES_DB: tour_guide
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the temporary server of the first start listens only on the Unix socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=tour_guide]
      interval: 2s
      retries: 30

  # Optional. Put the extracts into ./routing, set ROUTING_URL=http://routing:8002 in .env, and add --profile routing.
  routing:
    image: ghcr.io/valhalla/valhalla-scripted:latest
    profiles: [routing]
    restart: unless-stopped
    environment:
      # Builds the tiles again when the extracts have changed.
      use_tiles_ignore_pbf: 'False'
    volumes:
      - ./routing:/custom_files
    # Valhalla's log can hold the start of a walk.
    logging:
      driver: none

networks:
  default:
    ipam:
      config:
        - subnet: 172.30.87.0/24
          gateway: 172.30.87.1

volumes:
  database:
