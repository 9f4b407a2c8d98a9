import logoUrl from '../../assets/logo.svg';
import styles from './Logo.module.css';

export function Logo() {
  return (
    <span className={styles.logo}>
      <img src={logoUrl} alt="" />
      okolo
    </span>
  );
}
