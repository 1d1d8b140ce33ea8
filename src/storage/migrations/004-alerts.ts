export const CREATE_ALERTS = `
  CREATE TABLE alert_rules (
    id TEXT PRIMARY KEY,
    target_type TEXT NOT NULL CHECK (target_type IN ('airport', 'fir')),
    target_id TEXT NOT NULL,
    lead_hours INTEGER NOT NULL,
    enabled INTEGER NOT NULL,
    UNIQUE (target_type, target_id, lead_hours)
  );

  CREATE TABLE scheduled_alerts (
    alert_rule_id TEXT NOT NULL REFERENCES alert_rules (id) ON DELETE CASCADE,
    notam_key TEXT NOT NULL,
    notam_id TEXT NOT NULL,
    summary TEXT NOT NULL,
    severity TEXT NOT NULL,
    effective_start INTEGER NOT NULL,
    fire_at INTEGER NOT NULL,
    local_notification_id TEXT,
    is_delivered INTEGER NOT NULL,
    PRIMARY KEY (alert_rule_id, notam_key)
  )`;
