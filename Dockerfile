FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm run build

# The server's libraries alone, at the versions of the lock file.
FROM node:22-bookworm AS libraries
WORKDIR /source
COPY . .
RUN npm ci --omit=dev --workspaces=false

FROM node:22-bookworm-slim
WORKDIR /app
COPY --from=libraries /source/node_modules node_modules
COPY --from=build /source/dist dist
COPY package.json LICENSE ./
RUN chmod +x dist/server/main.js \
  && ln -s /app/dist/server/main.js /usr/local/bin/yearbook-planner \
  && install -d -o node -g node -m 700 /data

ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["yearbook-planner"]
CMD ["serve"]
