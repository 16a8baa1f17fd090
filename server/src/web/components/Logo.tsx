export function Logo() {
  return (
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40" aria-hidden>
      <rect width={40} height={40} rx={11} fill="#4f46e5" />
      <path d="M20 6.7 31.7 13.3v13.4L20 33.3 8.3 26.7V13.3z" fill="#fff" />
      <path
        d="m15 20.3 3.5 3.5 6.7-7.3"
        fill="none"
        stroke="#4f46e5"
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
