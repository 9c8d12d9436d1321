import logoUrl from '../../assets/logo.png';

export function Brand() {
  return (
    <span className="brand">
      <img src={logoUrl} alt="" width={40} height={40} />
      Nosenote
    </span>
  );
}
