import { agent } from './agent';
import { annotate } from './annotate';
import { build } from './build';
import { common } from './common';
import { credentials } from './credentials';
import { dependencies } from './dependencies';
import { editor } from './editor';
import { git } from './git';
import { handoff } from './handoff';
import { manifest } from './manifest';
import { preview } from './preview';
import { projects } from './projects';
import { settings } from './settings';
import { setup } from './setup';
import { signing } from './signing';
import { sketch } from './sketch';
import { terminal } from './terminal';
import { ui } from './ui';
import { workspace } from './workspace';

export const ja = {
  agent,
  annotate,
  build,
  common,
  credentials,
  dependencies,
  editor,
  git,
  handoff,
  manifest,
  preview,
  projects,
  settings,
  setup,
  signing,
  sketch,
  terminal,
  ui,
  workspace,
};
