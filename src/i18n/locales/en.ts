import auth from './en/auth.json';
import backup from './en/backup.json';
import clips from './en/clips.json';
import collections from './en/collections.json';
import common from './en/common.json';
import device from './en/device.json';
import errors from './en/errors.json';
import feed from './en/feed.json';
import forms from './en/forms.json';
import friends from './en/friends.json';
import videoImport from './en/import.json';
import library from './en/library.json';
import navigation from './en/navigation.json';
import player from './en/player.json';
import progress from './en/progress.json';
import search from './en/search.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import sync from './en/sync.json';
import tags from './en/tags.json';

export const en = {
  auth,
  backup,
  clips,
  collections,
  common,
  device,
  errors,
  feed,
  forms,
  friends,
  import: videoImport,
  library,
  navigation,
  player,
  progress,
  search,
  settings,
  sharing,
  sync,
  tags,
};
