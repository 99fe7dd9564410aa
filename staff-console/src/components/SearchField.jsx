import { mdiClose, mdiMagnify } from '@mdi/js';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from './Icon';
import IconButton from './IconButton';

const SEARCH_DELAY_MS = 250;

/** `onSearch` must keep its identity between renders. */
export default function SearchField({ label, onSearch, ...inputProps }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), SEARCH_DELAY_MS);

    return () => clearTimeout(timer);
  }, [text, onSearch]);

  function handleClear() {
    setText('');
    inputRef.current.focus();
  }

  return (
    <div className="search-field">
      <Icon path={mdiMagnify} />
      <input
        ref={inputRef}
        type="search"
        aria-label={label}
        placeholder={label}
        value={text}
        onChange={event => setText(event.target.value)}
        {...inputProps}
      />
      {text && (
        <IconButton
          icon={mdiClose}
          label={t('common.clearSearch')}
          onClick={handleClear}
        />
      )}
    </div>
  );
}
