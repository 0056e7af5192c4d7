export const rebuild = {
  title: 'The notebook is damaged',
  message:
    'Your photo files have not been touched. Jalon can set the damaged notebook aside, and rebuild one from what is still readable and from your photos. You can then restore a backup for the rest.\n\nDo not uninstall Jalon: that would erase your photos.',
  confirm: 'Rebuild the notebook',
  progressTitle: 'Rebuilding your notebook',
  progressMessage: 'If Jalon closes meanwhile, it continues at the next launch.',
  doneTitle: 'The notebook was rebuilt',
  doneMessage:
    'Your photos are back. Some notes, values, visits or missions may be missing. If you have a backup, restore it now to get them back.',
};
