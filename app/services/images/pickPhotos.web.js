function photoOf(file) {
  const uri = URL.createObjectURL(file);
  return { uri, name: file.name, byteCount: file.size, release: () => URL.revokeObjectURL(uri) };
}

/** The picker's web build drops a whole selection over one file of an unknown type. This keeps the rest. */
export function pickPhotos(source, { single } = {}) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  input.multiple = source === 'gallery' && !single;
  if (source === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...input.files].map(photoOf));
      input.remove();
    };
    input.click();
  });
}
