import clsx from 'clsx';
import { Upload, type LucideIcon } from 'lucide-react';
import { useDropzone } from 'react-dropzone';

import styles from './UploadZone.module.css';

interface UploadZoneProps {
  label: string;
  hint?: string;
  icon?: LucideIcon;
  /** Filters the file picker, like `<input accept>`. The server checks the file's content. */
  accept?: string;
  multiple?: boolean;
  disabled?: boolean;
  className?: string;
  onFiles: (files: File[]) => void;
}

export function UploadZone({
  label,
  hint,
  icon: Icon = Upload,
  accept,
  multiple = false,
  disabled,
  className,
  onFiles,
}: UploadZoneProps) {
  const { getRootProps, getInputProps, isDragActive } = useDropzone({
    disabled,
    // The label and its input handle clicks and keys natively.
    noClick: true,
    noKeyboard: true,
    onDropAccepted: files => onFiles(multiple ? files : files.slice(0, 1)),
  });
  return (
    <label
      {...getRootProps()}
      role={undefined}
      className={clsx(styles.zone, isDragActive && styles.active, className)}
    >
      <input
        {...getInputProps()}
        aria-label={label}
        accept={accept}
        multiple={multiple}
        disabled={disabled}
        tabIndex={0}
        style={undefined}
        className="visually-hidden"
      />
      <Icon size={24} />
      <span>{label}</span>
      {hint && <span className="caption">{hint}</span>}
    </label>
  );
}
