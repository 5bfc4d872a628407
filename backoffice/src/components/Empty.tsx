export type EmptyState = {title: string; advice: string};

const Empty = ({title, advice}: EmptyState) => (
  <div className="empty">
    <strong>{title}</strong>
    <p className="muted">{advice}</p>
  </div>
);

export default Empty;
