FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp
RUN npm install --prefix /opt/tercet /tmp/tercet-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/tercet /opt/tercet
RUN install -d -o node -g node /data
ENV PATH=/opt/tercet/node_modules/.bin:$PATH \
	NODE_ENV=production \
	HOST=0.0.0.0 \
	PORT=4000 \
	TERCET_DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 4000
ENTRYPOINT ["tercet"]
CMD ["serve"]
