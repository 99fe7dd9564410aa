/** A hidden file input; a button opens it through `ref.current.click()`. */
export default function ImageInput({ ref, onSelect }) {
  function handleChange({ target }) {
    const [file] = target.files;
    // Otherwise choosing the same file again would fire no event.
    target.value = '';

    if (file) {
      onSelect(file);
    }
  }

  return (
    <input
      ref={ref}
      type="file"
      accept="image/jpeg,image/png,image/webp"
      hidden
      onChange={handleChange}
    />
  );
}
