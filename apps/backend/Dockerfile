# From the project's root: docker build -f apps/backend/Dockerfile -t kratje-backend .
ARG NODE_VERSION=24

FROM node:${NODE_VERSION}-slim AS build
WORKDIR /kratje

# The manifests come first, so that a change to the code doesn't install everything again.
COPY package.json package-lock.json .npmrc ./
COPY apps/backend/package.json apps/backend/
COPY packages/rules/package.json packages/rules/
COPY packages/schemas/package.json packages/schemas/
RUN npm ci --workspace @kratje/backend --include-workspace-root --ignore-scripts

COPY tsconfig.base.json ./
COPY packages packages
COPY apps/backend apps/backend
RUN npm run build

FROM node:${NODE_VERSION}-slim
WORKDIR /kratje
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000

# The bundle holds its libraries. It stays root's, so the backend can't change its own code.
COPY --from=build /kratje/apps/backend/dist ./
USER node
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "index.mjs"]
