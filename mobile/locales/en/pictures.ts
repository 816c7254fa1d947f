export const pictures = {
  name: 'Picture',
  showAll: 'Show the whole picture',
  add: 'Add a picture',
  edit: 'Edit picture',
  change: 'Change picture',
  remove: 'Remove picture',
  credit: 'Picture credit',
  creditExample: 'Photo: who took it',
};
