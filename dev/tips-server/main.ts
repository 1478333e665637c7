import { createPreviewTipsApp } from './create-preview-tips-app';

const DEFAULT_PORT = 8082;

const port = Number(process.env.TIPS_PORT || DEFAULT_PORT);

// Without a host, the server listens on every interface, so a phone on the LAN can reach it.
createPreviewTipsApp().listen(port, (error) => {
  if (error) throw error;
  console.log(`In-memory tips server: http://localhost:${port} (API reference at /docs)`);
});
