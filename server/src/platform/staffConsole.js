import { fileURLToPath } from 'node:url';
import express from 'express';

const CONSOLE_DIRECTORY = fileURLToPath(
  new URL('../../../staff-console/dist', import.meta.url),
);

export function serveStaffConsole() {
  return express.static(CONSOLE_DIRECTORY);
}
