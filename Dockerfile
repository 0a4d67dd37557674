# The API server and the operator's commands. See docs/deployment.md.
FROM node:24-slim
ENV NODE_ENV=production
WORKDIR /app

# The manifests come first, so that a source change reuses the installed layer.
COPY package.json package-lock.json .npmrc ./
COPY apps/server/package.json apps/server/
COPY packages/bundled-sights/package.json packages/bundled-sights/
COPY packages/contracts/package.json packages/contracts/
COPY packages/geo/package.json packages/geo/
COPY packages/narration/package.json packages/narration/
COPY packages/search/package.json packages/search/
RUN npm ci --omit=dev --workspace apps/server --include-workspace-root && npm cache clean --force

COPY tsconfig.json tsconfig.base.json ./
COPY packages packages
COPY apps/server apps/server

USER node
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/health`).then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "--max-old-space-size=1024", "--import", "tsx", "apps/server/src/main.ts"]
